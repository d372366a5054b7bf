import base64
import errno
import hashlib
import os

import pytest

from moggy.files.reading import MAX_EDITABLE_BYTES, MAX_PREVIEW_BYTES, MAX_TEXT_BYTES


def test_text_keeps_its_bom_and_line_endings(files):
    content = "\ufeffone\r\ntwo\nthree\r日本".encode()
    files.write_file("a.txt", content)

    assert files.read_content("a.txt") == {
        "text": content.decode(),
        "revision": hashlib.sha256(content).hexdigest(),
        "size": len(content),
        "readOnly": False,
        "readOnlyReason": None,
    }


@pytest.mark.parametrize(
    ("size", "expected_reason"), [(MAX_EDITABLE_BYTES, None), (MAX_EDITABLE_BYTES + 1, "too_large")]
)
def test_text_is_editable_up_to_one_megabyte(files, size, expected_reason):
    files.write_file("a.txt", b"a" * size)

    assert files.read_content("a.txt")["readOnlyReason"] == expected_reason


@pytest.mark.parametrize(("encoding", "expected"), [("cp1252", "caf\ufffd"), ("utf-16", "café")])
def test_another_encoding_opens_read_only(files, encoding, expected):
    files.write_file("a.txt", "café".encode(encoding))

    content = files.read_content("a.txt")

    assert (content["text"], content["readOnlyReason"]) == (expected, "not_utf8")


def test_a_write_protected_file_opens_read_only(files):
    files.write_file("a.txt", b"text").chmod(0o444)

    assert files.read_content("a.txt")["readOnlyReason"] == "not_writable"


def test_a_binary_file_of_any_size_reports_its_size(files):
    os.truncate(files.write_file("disk.img"), 5 * 1024**3)

    content = files.read_content("disk.img")

    assert (content["readOnlyReason"], content["size"]) == ("binary", 5 * 1024**3)


@pytest.mark.parametrize(
    ("url", "limit"), [("/files/content", MAX_TEXT_BYTES), ("/files/data", MAX_PREVIEW_BYTES)]
)
def test_a_file_over_the_limit_is_refused(files, url, limit):
    files.write_file("a.txt", b"a" * (limit + 1))

    response = files.get(url, path="a.txt")

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_preview_data_has_the_exact_bytes_and_a_usable_length(files):
    content = bytes(range(256)) * 100
    files.write_file("a.png", content)

    response = files.get("/files/data", path="a.png")

    assert base64.b64decode(response.json()["base64"]) == content
    assert int(response.headers["content-length"]) == len(response.content)


@pytest.mark.parametrize("url", ["/files/content", "/files/data"])
@pytest.mark.parametrize(
    ("create_entry", "expected_code"),
    [(os.mkfifo, "not_a_regular_file"), (os.mkdir, "is_a_directory")],
)
def test_only_a_regular_file_is_read(files, url, create_entry, expected_code):
    create_entry(files.directory / "entry")

    assert files.get(url, path="entry").json()["code"] == expected_code


def test_an_unreadable_file_names_the_cause(files, monkeypatch):
    def deny_access(*_):
        raise PermissionError(errno.EACCES, "Permission denied")

    files.write_file("secret.txt")

    # No file mode stops root, as which CI may run.
    with monkeypatch.context() as patch:
        patch.setattr(os, "open", deny_access)
        response = files.get("/files/content", path="secret.txt")

    assert (response.status_code, response.json()["code"]) == (403, "permission_denied")
