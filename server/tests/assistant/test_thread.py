import uuid
from datetime import timedelta

import pytest
from sqlalchemy import update

from moggy.assistant.attachments import MAX_PHOTO_BYTES
from moggy.assistant.models import Attachment
from moggy.assistant.thread import PAGE_SIZE
from moggy.database import get_current_time
from tests.assistant.support import PNG_BYTES, QUOTE, StewardClient

THUMBNAIL_URI = "data:image/jpeg;base64,/9j/"


def test_pages_cover_the_thread_in_order(steward):
    texts = [f"Question {number}" for number in range(PAGE_SIZE // 2 + 1)]
    for text in texts:
        steward.start_answer(text)

    newest_page = steward.get_page()
    older_page = steward.get_page(before=newest_page["messages"][0]["sequenceNumber"])

    messages = older_page["messages"] + newest_page["messages"]
    assert [message["text"] for message in messages[::2]] == texts
    assert (newest_page["hasOlder"], older_page["hasOlder"]) == (True, False)


def test_question_keeps_its_quotes_and_photos(steward):
    photo = steward.upload_photo(thumbnailUri=THUMBNAIL_URI).json()

    steward.ask_question("Why?", quotes=[QUOTE], attachmentIds=[photo["id"]])

    question = steward.get_page()["messages"][0]
    assert question["quotes"] == [QUOTE]
    assert question["attachments"] == [
        {
            "id": photo["id"],
            "mime": "image/png",
            "bytes": len(PNG_BYTES),
            "thumbnailUri": THUMBNAIL_URI,
        }
    ]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"text": " \n"}, "needs text, a quote or a photo"),
        ({"text": "a" * 8001}, "at most 8000"),
        ({"text": "a\0"}, "U+0000"),
        ({"quotes": [QUOTE | {"endLine": 1}]}, "endLine must not be less"),
        ({"attachmentIds": [str(number) * 32 for number in range(5)]}, "at most 4"),
        ({"attachmentIds": ["0" * 32]}, "unused upload of this project"),
    ],
)
def test_invalid_question_is_refused_and_not_stored(steward, fields, expected_message):
    response = steward.post_question(**{"text": "Why?"} | fields)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]
    assert steward.get_page()["messages"] == []


def test_question_id_of_another_project_is_refused(steward, tmp_path):
    other_steward = StewardClient(steward.host, steward.host.add_project(tmp_path))
    question_id = other_steward.start_answer("Why?")["questionId"]

    assert steward.post_question("Why?", id=question_id).status_code == 409


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"<svg/>", "unsupported_photo", id="type"),
        pytest.param(PNG_BYTES.ljust(MAX_PHOTO_BYTES + 1), "photo_too_large", id="size"),
    ],
)
def test_invalid_photo_is_refused(steward, content, expected_code):
    assert steward.upload_photo(content).json()["code"] == expected_code


def test_repeated_upload_succeeds(steward):
    attachment_id = uuid.uuid4().hex
    first_result = steward.upload_photo(attachment_id=attachment_id).json()

    assert steward.upload_photo(attachment_id=attachment_id).json() == first_result


def test_restart_deletes_only_unused_photos(steward, start_host, settings):
    used_id, _ = (steward.upload_photo().json()["id"] for _ in range(2))
    steward.ask_question("Why?", attachmentIds=[used_id])
    with steward.host.core.database.begin() as session:
        session.execute(update(Attachment).values(created_at=get_current_time() - timedelta(2)))
    steward.host.stop()

    start_host()

    assert [path.stem for path in (settings.data_directory / "attachments").iterdir()] == [used_id]
