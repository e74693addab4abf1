import subprocess
import sys

from config.tests.processes import BACKEND_DIRECTORY


def evaluate_in_new_worker(expression):
    program = f"import gc, sys, config.asgi; print({expression})"
    output = subprocess.check_output([sys.executable, "-c", program], cwd=BACKEND_DIRECTORY)
    return output.decode().strip()


def test_worker_loads_the_modules_of_a_rescue_request_at_startup():
    module_names = {"celery.backends.base", "kombu.transport.redis", "rescue.views"}

    assert evaluate_in_new_worker(f"{module_names} - set(sys.modules)") == "set()"


def test_worker_excludes_loaded_modules_from_garbage_collection():
    assert evaluate_in_new_worker("gc.get_freeze_count() > len(gc.get_objects())") == "True"
