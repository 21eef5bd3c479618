export function createFakeSharing(device) {
  async function recordItem(item) {
    device.setState(state => ({sharedItems: [...state.sharedItems, item]}));
  }

  return {
    shareText: text => recordItem({text}),
    sharePdf: (uri, fileName) => recordItem({uri, fileName}),
  };
}
