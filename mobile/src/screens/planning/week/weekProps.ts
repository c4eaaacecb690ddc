import type { Board, Opening } from '../../../domain/planning/board';
import type { Plan } from '../../../domain/records/plan';

/** What the phone's list and the tablet's grid are both given. */
export type WeekProps = {
  board: Board;
  onAdd: (opening: Opening) => void;
  onOpen: (plan: Plan) => void;
  onMenu: (plan: Plan) => void;
};
