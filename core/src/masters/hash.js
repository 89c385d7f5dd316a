/** A bijective 32-bit mixer (MurmurHash3's finaliser). Stored keys depend on its exact output. */
export function mixInt32(value) {
  let mixed = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
  return mixed ^ (mixed >>> 16);
}
