#pragma once

// The SSE intrinsics that PFFFT uses, on WebAssembly SIMD. PFFFT has no WebAssembly code of its
// own; its package's Makefile gets this header from Emscripten, which the WASI toolchain lacks.

#include <wasm_simd128.h>

typedef v128_t __m128;

#define _mm_setzero_ps() wasm_f32x4_const_splat(0)
#define _mm_set1_ps wasm_f32x4_splat
#define _mm_add_ps wasm_f32x4_add
#define _mm_sub_ps wasm_f32x4_sub
#define _mm_mul_ps wasm_f32x4_mul
#define _mm_unpacklo_ps(left, right) wasm_i32x4_shuffle(left, right, 0, 4, 1, 5)
#define _mm_unpackhi_ps(left, right) wasm_i32x4_shuffle(left, right, 2, 6, 3, 7)

#define _MM_SHUFFLE(lane3, lane2, lane1, lane0) \
  ((lane3) << 6 | (lane2) << 4 | (lane1) << 2 | (lane0))
#define _mm_shuffle_ps(left, right, lanes)                                               \
  wasm_i32x4_shuffle(left, right, (lanes) & 3, (lanes) >> 2 & 3, 4 + ((lanes) >> 4 & 3), \
                     4 + ((lanes) >> 6 & 3))

#define _MM_TRANSPOSE4_PS(row0, row1, row2, row3)        \
  do {                                                   \
    const __m128 evenLow = _mm_unpacklo_ps(row0, row2);  \
    const __m128 oddLow = _mm_unpacklo_ps(row1, row3);   \
    const __m128 evenHigh = _mm_unpackhi_ps(row0, row2); \
    const __m128 oddHigh = _mm_unpackhi_ps(row1, row3);  \
    (row0) = _mm_unpacklo_ps(evenLow, oddLow);           \
    (row1) = _mm_unpackhi_ps(evenLow, oddLow);           \
    (row2) = _mm_unpacklo_ps(evenHigh, oddHigh);         \
    (row3) = _mm_unpackhi_ps(evenHigh, oddHigh);         \
  } while (0)
