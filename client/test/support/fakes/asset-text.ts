/** Jest gives every asset the same module id, and only the WebView's page reads the text. */
export async function readAssetText() {
  return '{}';
}
