import { LoadingState } from '../../ui';

export function OutboxScreen() {
  return <LoadingState />;
}
