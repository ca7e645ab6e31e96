cmake_minimum_required(VERSION 3.22)
project(TunefeltCore LANGUAGES C CXX)

option(TUNEFELT_BUILD_CLI "Build tunefelt-analyse" ${PROJECT_IS_TOP_LEVEL})
option(TUNEFELT_BUILD_TESTS "Build tunefelt-tests" OFF)

set(PFFFT_DIRECTORY "${CMAKE_CURRENT_SOURCE_DIR}/../../../node_modules/@echogarden/pffft-wasm/src")

file(GLOB_RECURSE CORE_SOURCES CONFIGURE_DEPENDS RELATIVE "${CMAKE_CURRENT_SOURCE_DIR}" *.c *.cpp)
list(FILTER CORE_SOURCES EXCLUDE REGEX "^(cli|fuzz|test)/")

add_library(tunefelt_core STATIC ${CORE_SOURCES})
set_target_properties(tunefelt_core PROPERTIES POSITION_INDEPENDENT_CODE ON)
target_compile_features(tunefelt_core PUBLIC cxx_std_20)
target_include_directories(tunefelt_core PUBLIC "${CMAKE_CURRENT_SOURCE_DIR}")
target_include_directories(tunefelt_core SYSTEM PRIVATE "${PFFFT_DIRECTORY}")
# -O2 applies to debug builds too, where -O0 is 16 times slower. Without fused multiply-adds, ARM
# and x86 give the same result. Without errno, square roots compile to vector instructions.
target_compile_options(tunefelt_core PRIVATE -O2 -ffp-contract=off -fno-math-errno -Wall -Wextra)

if(TUNEFELT_BUILD_CLI)
  file(GLOB CLI_SOURCES CONFIGURE_DEPENDS cli/*.cpp)
  add_executable(tunefelt-analyse ${CLI_SOURCES})
  target_link_libraries(tunefelt-analyse PRIVATE tunefelt_core)
  target_compile_options(tunefelt-analyse PRIVATE -Wall -Wextra)
endif()

if(TUNEFELT_BUILD_TESTS)
  find_package(GTest REQUIRED)
  file(GLOB_RECURSE TEST_SOURCES CONFIGURE_DEPENDS test/*.cpp)
  add_executable(tunefelt-tests ${TEST_SOURCES})
  target_link_libraries(tunefelt-tests PRIVATE tunefelt_core GTest::gtest_main)
  target_compile_options(tunefelt-tests PRIVATE -Wall -Wextra)
  # Parsing standard headers takes half of the build. The other builds still catch missing includes.
  foreach(header algorithm array cmath functional memory numeric span vector)
    target_precompile_headers(tunefelt_core PUBLIC "$<$<COMPILE_LANGUAGE:CXX>:<${header}$<ANGLE-R>>")
  endforeach()
  target_precompile_headers(tunefelt-tests PRIVATE <gtest/gtest.h>)
endif()
