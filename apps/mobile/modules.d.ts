// Metro turns an imported file into the id of a bundled asset.
declare module "*.png" {
  const asset: number;
  export default asset;
}
declare module "*.webp" {
  export { default } from "*.png";
}
declare module "*.wasm" {
  export { default } from "*.png";
}
