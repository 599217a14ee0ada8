"""Private instances of the production servers, configured by the files in deploy/."""

import os
import shlex
import shutil
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import trustme

from dev.backend.environment import REPOSITORY_ROOT
from dev.deployment.environment import read_development_values
from dev.deployment.processes import HOST, ServerProcess, find_free_port, is_port_open

DEPLOY_DIRECTORY = REPOSITORY_ROOT / "deploy"
NGINX_TEMPORARY_PATH_NAMES = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")


def find_program(name: str) -> str:
    path = shutil.which(name) or shutil.which(name, path="/usr/sbin")
    if path is None:
        raise SystemExit(f"{name} is not installed. See Prerequisites in docs/performance.md.")
    return path


@contextmanager
def create_state_directory() -> Iterator[Path]:
    """Yield a temporary directory that the unprivileged server users can enter."""
    with TemporaryDirectory(prefix="keviut-") as name:
        Path(name).chmod(0o755)
        yield Path(name)


def create_postgresql(directory: Path) -> ServerProcess:
    """Initialize a cluster. Its `url` lacks a database name."""
    bin_directory = Path(
        subprocess.check_output([find_program("pg_config"), "--bindir"], text=True).strip()
    )
    data_directory = directory / "postgresql"
    data_directory.mkdir()
    user = "nobody" if os.geteuid() == 0 else None  # PostgreSQL refuses to run as root.
    if user:
        shutil.chown(data_directory, user)
    options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
    subprocess.check_output(
        [bin_directory / "initdb", *options, data_directory], cwd=directory, user=user
    )
    with (data_directory / "postgresql.conf").open("a") as configuration:
        configuration.write((DEPLOY_DIRECTORY / "postgresql.conf").read_text())

    port = str(find_free_port())
    probe: list[str | Path] = [
        bin_directory / "pg_isready",
        "--quiet",
        "-h",
        HOST,
        "-p",
        port,
        "-U",
        "postgres",
    ]
    return ServerProcess(
        url=f"postgresql://postgres@{HOST}:{port}",
        command=[
            bin_directory / "postgres",
            "-D",
            data_directory,
            "-h",
            HOST,
            "-p",
            port,
            "-k",
            "",
        ],
        is_ready=lambda: subprocess.call(probe) == 0,
        log_path=directory / "postgresql.log",
        user=user,
    )


def create_redis(directory: Path) -> ServerProcess:
    """It persists nothing, so a restart loses every key."""
    port = find_free_port()
    options = ["--bind", HOST, "--port", port, "--save", "", "--dir", directory]
    return ServerProcess(
        url=f"redis://{HOST}:{port}/0",
        command=[find_program("redis-server"), *options],
        is_ready=partial(is_port_open, port),
        log_path=directory / "redis.log",
    )


def read_unit_arguments(unit_name: str) -> list[str]:
    """Return the arguments of the `ExecStart` command in a systemd unit of deploy/."""
    text = (DEPLOY_DIRECTORY / unit_name).read_text().replace("\\\n", "")
    line = next(line for line in text.splitlines() if line.startswith("ExecStart="))
    return shlex.split(line)[1:]


def is_responding(url: str) -> bool:
    try:
        httpx.get(url, verify=False)
    except httpx.TransportError:
        return False
    return True


def create_api(
    directory: Path, environment: Mapping[str, str], factory: str = "keviut.app:create_app"
) -> ServerProcess:
    """Serve the application of `factory` with the Uvicorn options of production."""
    port = find_free_port()
    url = f"http://{HOST}:{port}"
    _, *options = read_unit_arguments("keviut-api.service")
    return ServerProcess(
        url=url,
        command=[sys.executable, "-m", "uvicorn", factory, *options, "--port", port],
        is_ready=partial(is_responding, f"{url}/health"),
        log_path=directory / f"api-{port}.log",
        environment={**environment, "PUBLIC_URL": url},
    )


def write_certificate(directory: Path) -> None:
    """Write a certificate for HOST, and its authority as ca.pem."""
    authority = trustme.CA()
    certificate = authority.issue_cert(HOST)
    authority.cert_pem.write_to_path(directory / "ca.pem")
    certificate.cert_chain_pems[0].write_to_path(directory / "fullchain.pem")
    certificate.private_key_pem.write_to_path(directory / "privkey.pem")


def create_nginx(directory: Path, api: ServerProcess) -> ServerProcess:
    """Run deploy/nginx.conf with other ports and paths. It serves `directory`/media."""
    write_certificate(directory)
    port = find_free_port()
    temporary_paths = [
        f"{name}_temp_path {directory}/{name};" for name in NGINX_TEMPORARY_PATH_NAMES
    ]
    replacements = {
        "http {": " ".join(["http {", *temporary_paths]),
        "/run/": f"{directory}/",
        "/var/log/nginx/": f"{directory}/nginx-",
        "/etc/keviut/tls": str(directory),
        "/var/lib/keviut": str(directory),
        "/srv/keviut/admin/dist": f"{directory}/console",
        "server 127.0.0.1:8000": f"server {api.url.removeprefix('http://')}",
        "listen 80;": f"listen {HOST}:{find_free_port()};",
        "listen 443 ": f"listen {HOST}:{port} ",
        "listen [::]": "# listen [::]",
    }
    configuration = (DEPLOY_DIRECTORY / "nginx.conf").read_text()
    for original, replacement in replacements.items():
        if original not in configuration:
            raise RuntimeError(f"Expected {original!r} in deploy/nginx.conf")
        configuration = configuration.replace(original, replacement)
    (directory / "nginx.conf").write_text(configuration)
    options = ["-e", "stderr", "-g", "daemon off;", "-c", directory / "nginx.conf"]
    return ServerProcess(
        url=f"https://{HOST}:{port}",
        command=[find_program("nginx"), *options],
        is_ready=partial(is_port_open, port),
        log_path=directory / "nginx.log",
    )


def create_mail_server(directory: Path, smtp_port: int) -> ServerProcess:
    return create_fake(directory, "mail_server", ["--port", smtp_port, "--http-port"])


def create_clearing_service(directory: Path) -> ServerProcess:
    return create_fake(directory, "clearing_service", ["--port"])


def create_fake(directory: Path, module_name: str, options: list[object]) -> ServerProcess:
    """The last of `options` receives the HTTP port."""
    port = find_free_port()
    return ServerProcess(
        url=f"http://{HOST}:{port}",
        command=[sys.executable, "-m", f"dev.backend.{module_name}", *options, port],
        is_ready=partial(is_port_open, port),
        log_path=directory / f"{module_name}.log",
        environment=read_development_values(),
    )
