import { act, screen } from '@testing-library/react-native';

/** Triggers the refresh control of the scroll view that contains `text`. */
export async function pullToRefresh(text) {
  let element = screen.getByText(text);
  while (!element.props.refreshControl) element = element.parent;
  await act(() => void element.props.refreshControl.props.onRefresh());
}
