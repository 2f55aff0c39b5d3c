export async function shareText(text: string): Promise<void> {
  window.alert(text);
}
