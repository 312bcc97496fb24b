// Written for each build by metro.config.js.
declare module "generated:city" {
  const city: import("@/src/data/city/city").City;
  export default city;
}

declare module "generated:reader-fonts" {
  const fonts: { regular: string; italic: string; bold: string };
  export default fonts;
}

declare module "*.ttf" {
  const asset: number;
  export default asset;
}

declare module "*.m4a" {
  const asset: number;
  export default asset;
}

declare module "*.png" {
  const asset: number;
  export default asset;
}
