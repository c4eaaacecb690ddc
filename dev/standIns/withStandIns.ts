import type { FirebaseConnection } from '../../mobile/src/services/firebase/connection';
import type { Services } from '../../mobile/src/services/services';

export function withStandIns(services: Services, _firebase: FirebaseConnection): Services {
  return services;
}
