// The first step of `npm run test:native`. docs/phones.md names the system packages that it needs.
import { buildForArm64, buildForHost } from './host/buildNative.js';

await Promise.all([buildForHost(), buildForArm64()]);
