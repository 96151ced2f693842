/** Node, browsers and Hermes all have it. It is the only global beyond ES2022 that these rules use. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
