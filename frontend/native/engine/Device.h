#pragma once

#include <sys/mman.h>
#include <unistd.h>

#include <cstdint>

namespace rookscout {

constexpr int kBytesPerMb = 1024 * 1024;

// Counts configured cores, since a phone takes idle ones offline.
inline int getCpuCount() {
  return static_cast<int>(sysconf(_SC_NPROCESSORS_CONF));
}

inline int getMemoryMb() {
  const int64_t pageCount = sysconf(_SC_PHYS_PAGES);
  return static_cast<int>(pageCount * sysconf(_SC_PAGESIZE) / kBytesPerMb);
}

// Stockfish calls exit() or writes through a null pointer when a large allocation fails.
inline bool canAllocateMb(int megabytes) {
  const size_t byteCount = static_cast<size_t>(megabytes) * kBytesPerMb;
  void* memory = mmap(nullptr, byteCount, PROT_READ | PROT_WRITE, MAP_PRIVATE | MAP_ANON, -1, 0);
  if (memory == MAP_FAILED) {
    return false;
  }
  munmap(memory, byteCount);
  return true;
}

} // namespace rookscout
