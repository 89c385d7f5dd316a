#pragma once

#include <condition_variable>
#include <functional>
#include <mutex>
#include <queue>
#include <thread>

namespace rookscout {

// Runs tasks in order on a thread of its own. Destroying it drops the tasks that have not started.
class TaskQueue {
 public:
  using Task = std::function<void()>;

  TaskQueue();
  ~TaskQueue();

  void addTask(Task task);

 private:
  // Returns an empty task once the queue is closed.
  Task waitForTask();

  std::mutex mutex_;
  std::condition_variable stateChanged_;
  std::queue<Task> tasks_;
  bool isClosed_ = false;
  // Declared last, so that it starts after the members it reads are initialised.
  std::thread thread_;
};

} // namespace rookscout
