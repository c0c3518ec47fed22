from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

WAIT_TIMEOUT_SECONDS = 60


def run_in_parallel(function, arguments):
    """Call `function` with each argument, on threads that start at the same moment."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait(WAIT_TIMEOUT_SECONDS)
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
