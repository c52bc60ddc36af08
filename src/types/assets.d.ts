declare module '*.css';

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.wav' {
  const assetModule: number;
  export default assetModule;
}
