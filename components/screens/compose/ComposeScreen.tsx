import { LoadingState } from '../../ui';

export function ComposeScreen() {
  return <LoadingState />;
}
