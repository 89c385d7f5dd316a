#pragma once

#include <unistd.h>

#include <cstdint>

namespace rookscout {

// Counts configured cores, since a phone takes idle ones offline.
inline int getCpuCount() {
  return static_cast<int>(sysconf(_SC_NPROCESSORS_CONF));
}

inline int getMemoryMb() {
  constexpr int64_t kBytesPerMb = 1024 * 1024;
  const int64_t pageCount = sysconf(_SC_PHYS_PAGES);
  return static_cast<int>(pageCount * sysconf(_SC_PAGESIZE) / kBytesPerMb);
}

} // namespace rookscout
