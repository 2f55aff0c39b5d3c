import { Asset } from 'expo-asset';

export async function readAssetText(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return response.text();
}
