#pragma once

#include <charconv>
#include <sstream>
#include <stdexcept>
#include <string>

namespace rookscout {

// A command that the session refuses. The message never quotes the input, so that no input can
// appear in the output as a line of its own.
struct CommandError : std::runtime_error {
  using std::runtime_error::runtime_error;
};

inline void requireValid(bool condition, const char* message) {
  if (!condition) {
    throw CommandError(message);
  }
}

// Reads one UCI command token by token.
class CommandReader {
 public:
  explicit CommandReader(const std::string& line) : stream_(line) {
    readToken();
  }

  bool hasToken() const {
    return !nextToken_.empty();
  }

  const std::string& peekToken() const {
    return nextToken_;
  }

  // Returns an empty string at the end of the line.
  std::string readToken() {
    std::string token;
    stream_ >> token;
    token.swap(nextToken_);
    return token;
  }

  template <typename Integer>
  Integer readInteger(Integer minimum, Integer maximum) {
    const std::string token = readToken();
    const char* tokenEnd = token.data() + token.size();
    Integer value = 0;
    const auto result = std::from_chars(token.data(), tokenEnd, value);
    requireValid(result.ec == std::errc() && result.ptr == tokenEnd, "expected an integer");
    requireValid(value >= minimum && value <= maximum, "integer out of range");
    return value;
  }

  void requireEnd() const {
    requireValid(!hasToken(), "unexpected text after the command");
  }

 private:
  std::istringstream stream_;
  std::string nextToken_;
};

} // namespace rookscout
