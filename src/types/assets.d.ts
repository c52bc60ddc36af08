declare module '*.css';

declare module '*.png' {
  const assetModule: import('react-native').ImageSourcePropType;
  export default assetModule;
}

declare module '*.wav' {
  const assetModule: number;
  export default assetModule;
}
