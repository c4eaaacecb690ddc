import { provided } from './provided';
import type { Account } from '../services/auth';
import type { PhotoFiles } from '../services/photos';
import type { Services } from '../services/services';
import type { OpenStore } from '../store/openStore';

/** The account that is open on this device. */
export type Session = OpenStore & { account: Account; photoFiles: PhotoFiles };

export const [ServicesContext, useServices] = provided<Services>('Services');
export const [SessionContext, useSession] = provided<Session>('Session');
