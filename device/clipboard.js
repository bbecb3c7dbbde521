import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  async copy(text) {
    if (!(await Clipboard.setStringAsync(text))) throw new Error('The clipboard refused the text.');
  },
  read: () => Clipboard.getStringAsync()
};
