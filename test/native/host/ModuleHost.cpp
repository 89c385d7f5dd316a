// A minimal React Native for Linux: JavaScriptCore behind JSI, an event loop, and the module.
// Runs the script in argv[1], which sees `stockfishModule` and `printLine(text)` and defines
// `onInputLine(text)` for the lines of stdin. Exits at the end of stdin.
#include <JSCRuntime.h>
#include <NativeStockfish.h>
#include <pthread.h>

#include <fstream>
#include <future>
#include <iostream>
#include <sstream>

using namespace facebook;

namespace {

// The default stack size of a secondary thread on iOS, the smaller of the two platforms'.
constexpr size_t kPhoneStackBytes = 512 * 1024;

class JavaScriptThread : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& callback) noexcept override {
    taskQueue_.addTask([this, callback = std::move(callback)] { callback(*runtime_); });
  }

  void invokeSync(react::CallFunc&& callback) override {
    std::promise<void> completion;
    invokeAsync([&](jsi::Runtime& runtime) {
      callback(runtime);
      completion.set_value();
    });
    completion.get_future().wait();
  }

 private:
  std::unique_ptr<jsi::Runtime> runtime_ = jsc::makeJSCRuntime();
  rookscout::TaskQueue taskQueue_;
};

void setDefaultStackSize(size_t stackBytes) {
  pthread_attr_t attributes;
  pthread_attr_init(&attributes);
  pthread_attr_setstacksize(&attributes, stackBytes);
  pthread_setattr_default_np(&attributes);
  pthread_attr_destroy(&attributes);
}

jsi::Value printLine(jsi::Runtime& runtime, const jsi::Value&, const jsi::Value* arguments, size_t) {
  std::cout << arguments[0].asString(runtime).utf8(runtime) << std::endl;
  return jsi::Value::undefined();
}

// Copies the module's methods, so that JavaScript does not own it and main() can destroy it.
jsi::Object bindModule(jsi::Runtime& runtime, react::TurboModule& module) {
  jsi::Object binding(runtime);
  for (const auto* name :
       {"getDevice", "startSession", "sendLine", "terminateSession", "onLine", "onFailure"}) {
    binding.setProperty(runtime, name, module.get(runtime, jsi::PropNameID::forAscii(runtime, name)));
  }
  return binding;
}

void runScript(jsi::Runtime& runtime, react::TurboModule& module, const char* scriptPath) {
  const auto printName = jsi::PropNameID::forAscii(runtime, "printLine");
  runtime.global().setProperty(
      runtime, printName, jsi::Function::createFromHostFunction(runtime, printName, 1, printLine));
  runtime.global().setProperty(runtime, "stockfishModule", bindModule(runtime, module));

  std::ostringstream script;
  script << std::ifstream(scriptPath).rdbuf();
  runtime.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script.str()), scriptPath);
}

} // namespace

int main(int /*argc*/, char** argv) {
  const auto javaScriptThread = std::make_shared<JavaScriptThread>();
  setDefaultStackSize(kPhoneStackBytes);
  auto module = std::make_unique<react::NativeStockfish>(javaScriptThread);
  javaScriptThread->invokeSync([&](jsi::Runtime& runtime) { runScript(runtime, *module, argv[1]); });

  for (std::string line; std::getline(std::cin, line);) {
    javaScriptThread->invokeAsync([line](jsi::Runtime& runtime) {
      runtime.global().getPropertyAsFunction(runtime, "onInputLine").call(runtime, line);
    });
  }

  // As in a reload of the app: the module goes first, even in the middle of a search.
  javaScriptThread->invokeSync([&](jsi::Runtime& runtime) {
    module.reset();
    react::LongLivedObjectCollection::get(runtime).clear();
  });
}
