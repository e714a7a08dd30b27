import { waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { launchAsNewUser, pressControl } from '../../support/app';

test.each(['Feed', 'Market'])('a tap on the open %s tab scrolls to the top', async (tabName) => {
  await launchAsNewUser();
  await pressControl(tabName, 'tab');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await pressControl(tabName, 'tab');
  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});
