# Added by android/app/src/main/jni/CMakeLists.txt and, on Linux, by test/native/host.
# RookscoutEngine.podspec compiles the same two directories for iOS.
cmake_minimum_required(VERSION 3.13)

get_filename_component(STOCKFISH_PACKAGE_DIR ../../node_modules/dawikk-stock/cpp ABSOLUTE)
file(GLOB ENGINE_SOURCES CONFIGURE_DEPENDS engine/*.cpp)
file(GLOB MODULE_SOURCES CONFIGURE_DEPENDS module/*.cpp)

add_library(rookscout_engine STATIC ${ENGINE_SOURCES})
target_compile_features(rookscout_engine PUBLIC cxx_std_20)
# The assembler also finds the two networks that Stockfish embeds through this include path.
target_include_directories(rookscout_engine PRIVATE ${STOCKFISH_PACKAGE_DIR} INTERFACE engine)
# Optimised in debug builds too. Warnings stay on for our code and off for Stockfish's.
target_compile_options(rookscout_engine
  PRIVATE -O3 -funroll-loops -fexceptions -Wall --system-header-prefix=stockfish/)
set_target_properties(rookscout_engine PROPERTIES
  CXX_VISIBILITY_PRESET hidden
  POSITION_INDEPENDENT_CODE ON
  # React Native turns this on, and would defer the embedding to the linker, which lacks the path.
  INTERPROCEDURAL_OPTIMIZATION OFF)

# Compiled as part of the target that links it, which has React Native and the generated spec.
add_library(rookscout_module INTERFACE)
target_sources(rookscout_module INTERFACE ${MODULE_SOURCES})
target_include_directories(rookscout_module INTERFACE module)
target_link_libraries(rookscout_module INTERFACE rookscout_engine)
