// Metro resolves these files as assets: an import gives the id that expo-asset loads.
declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.topojson' {
  const assetId: number;
  export default assetId;
}
