cmake_minimum_required(VERSION 3.22)
project(TunefeltJni LANGUAGES C CXX)

add_subdirectory(../../../../cpp core)

add_library(hapticengine SHARED aiff_converter_jni.cpp analyser_jni.cpp)
target_link_libraries(hapticengine PRIVATE tunefelt_core)
target_compile_options(hapticengine PRIVATE -O2 -Wall -Wextra)
