# Builds frontend/native on Linux. buildNative.js passes SPEC_DIR, the output of codegen.
cmake_minimum_required(VERSION 3.13)
project(rookscout_native_tests CXX)

get_filename_component(REPOSITORY_DIR ../../.. ABSOLUTE)
set(REACT_COMMON_DIR ${REPOSITORY_DIR}/node_modules/react-native/ReactCommon)

add_subdirectory(${REPOSITORY_DIR}/frontend/native native)

add_executable(uci_program UciProgram.cpp)
target_link_libraries(uci_program rookscout_engine)

if(CMAKE_CROSSCOMPILING)
  return()
endif()

find_package(PkgConfig REQUIRED)
pkg_check_modules(JAVASCRIPTCORE REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)

add_library(react_native STATIC
  ${REACT_COMMON_DIR}/jsc/JSCRuntime.cpp
  ${REACT_COMMON_DIR}/jsi/jsi/jsi.cpp
  ${REACT_COMMON_DIR}/react/bridging/LongLivedObject.cpp
  ${REACT_COMMON_DIR}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
target_compile_features(react_native PUBLIC cxx_std_20)
target_compile_definitions(react_native PUBLIC NDEBUG)
target_include_directories(react_native SYSTEM PUBLIC
  ${CMAKE_CURRENT_SOURCE_DIR}
  ${REACT_COMMON_DIR}
  ${REACT_COMMON_DIR}/callinvoker
  ${REACT_COMMON_DIR}/jsc
  ${REACT_COMMON_DIR}/jsi
  ${REACT_COMMON_DIR}/react/nativemodule/core)
target_link_libraries(react_native PUBLIC PkgConfig::JAVASCRIPTCORE)

add_executable(module_host ModuleHost.cpp)
target_include_directories(module_host PRIVATE ${SPEC_DIR})
# React Native compiles an Android app's own C++ with these.
target_compile_options(module_host PRIVATE -Wall -Werror)
target_link_libraries(module_host rookscout_module react_native)
