#include "TaskQueue.h"

namespace rookscout {

TaskQueue::TaskQueue()
    : thread_([this] {
        while (const Task task = waitForTask()) {
          task();
        }
      }) {}

TaskQueue::~TaskQueue() {
  {
    const std::lock_guard lock(mutex_);
    isClosed_ = true;
  }
  stateChanged_.notify_one();
  thread_.join();
}

void TaskQueue::addTask(Task task) {
  {
    const std::lock_guard lock(mutex_);
    tasks_.push(std::move(task));
  }
  stateChanged_.notify_one();
}

TaskQueue::Task TaskQueue::waitForTask() {
  std::unique_lock lock(mutex_);
  stateChanged_.wait(lock, [this] { return isClosed_ || !tasks_.empty(); });
  if (isClosed_) {
    return nullptr;
  }
  Task task = std::move(tasks_.front());
  tasks_.pop();
  return task;
}

} // namespace rookscout
