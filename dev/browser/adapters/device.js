const MEGABYTES_PER_GIGABYTE = 1024;
// Only Chromium reports navigator.deviceMemory.
const DEFAULT_MEMORY_GIGABYTES = 4;

export function getBrowserDevice() {
  return {
    cpuCount: navigator.hardwareConcurrency,
    memoryMb: (navigator.deviceMemory ?? DEFAULT_MEMORY_GIGABYTES) * MEGABYTES_PER_GIGABYTE,
  };
}
