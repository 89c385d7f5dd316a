cmake_minimum_required(VERSION 3.13)

# React Native loads the library by this name.
project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

add_subdirectory(../../../../../native rookscout_native_build)
target_link_libraries(${CMAKE_PROJECT_NAME} rookscout_module)
