# Builds haptic-core.wasm. scripts/native/build-wasm.sh selects the toolchain.
cmake_minimum_required(VERSION 3.22)
project(TunefeltWasm LANGUAGES C CXX)

add_compile_options(-msimd128 -mbulk-memory -mnontrapping-fptoint -fno-exceptions)
add_subdirectory(../../cpp core)

# Selects PFFFT's SSE code, as its package's own WebAssembly build does.
set_source_files_properties(
  ../../cpp/dsp/pffft_library.c TARGET_DIRECTORY tunefelt_core
  PROPERTIES COMPILE_DEFINITIONS __x86_64__=1
             INCLUDE_DIRECTORIES "${CMAKE_CURRENT_SOURCE_DIR}/include")

file(GLOB BINDING_SOURCES CONFIGURE_DEPENDS *.cpp)
add_executable(haptic-core.wasm ${BINDING_SOURCES})
target_link_libraries(haptic-core.wasm PRIVATE tunefelt_core)
target_compile_options(haptic-core.wasm PRIVATE -Wall -Wextra)
# -O0 keeps Clang from running wasm-opt where that is installed, which would change the bytes.
target_link_options(haptic-core.wasm PRIVATE -O0 -mexec-model=reactor
                    LINKER:--strip-all,--stack-first,-z,stack-size=262144)
