import { Backdrop } from '../../ui';

export function SearchScreen() {
  return <Backdrop />;
}
