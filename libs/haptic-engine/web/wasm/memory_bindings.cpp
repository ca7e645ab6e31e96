// The exports that HapticCore.ts calls.

#include <cstdlib>

namespace tunefelt {

[[clang::export_name("allocateBytes")]] void* allocateBytes(std::size_t byteCount) {
  return std::malloc(byteCount);
}

[[clang::export_name("freeBytes")]] void freeBytes(void* address) { std::free(address); }

}  // namespace tunefelt
