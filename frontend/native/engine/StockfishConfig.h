// What Stockfish's own Makefile would define, derived from the compiler's target so that CMake
// and CocoaPods build the same engine. Include it before any Stockfish header.
#pragma once

// Stockfish's assertions slow the search several times over, so debug builds omit them too.
#ifndef NDEBUG
#define NDEBUG
#endif

// Gives the search threads 8 MB stacks. A phone's default of 1 MB or less overflows.
#define USE_PTHREADS 1

#if defined(__LP64__)
#define IS_64BIT 1
#endif

// USE_NEON_DOTPROD stays off: it is an illegal instruction on cores such as the Cortex-A53.
#if defined(__aarch64__)
#define USE_NEON 8
#define USE_POPCNT 1
#elif defined(__ARM_NEON)
#define USE_NEON 7
#define USE_POPCNT 1
#endif

// Emulators, simulators and Chromebooks.
#if defined(__SSE2__)
#define USE_SSE2 1
#endif
#if defined(__SSSE3__)
#define USE_SSSE3 1
#endif
#if defined(__SSE4_1__)
#define USE_SSE41 1
#endif
#if defined(__POPCNT__)
#define USE_POPCNT 1
#endif
