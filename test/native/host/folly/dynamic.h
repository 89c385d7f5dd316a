// React Native's bridging headers name this type. The module never uses it, so the Linux build
// needs the name and not the Folly library.
#pragma once

namespace folly {
struct dynamic {};
} // namespace folly
