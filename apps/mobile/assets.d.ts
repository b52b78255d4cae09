declare module '*.png' {
  const asset: import('react-native').ImageSourcePropType;
  export default asset;
}

declare module '*.woff2' {
  const address: string;
  export default address;
}
