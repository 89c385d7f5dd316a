// The module's engine as a UCI program, for a target that has no JavaScript runtime: arm64 under
// QEMU.
#include <UciSession.h>

#include <iostream>
#include <mutex>

int main() {
  std::mutex outputMutex;
  rookscout::UciSession session([&](const std::string& line) {
    const std::lock_guard lock(outputMutex);
    std::cout << line << std::endl;
  });
  for (std::string line; std::getline(std::cin, line);) {
    session.handleLine(line);
  }
}
