"""Checks that the Xcode project, its plists and its files agree with each other."""

import json
import plistlib
import re
from pathlib import Path
from typing import Any

import pytest
from pbxproj import XcodeProject

IOS_DIRECTORY = Path(__file__).parents[1] / "ios"
PROJECT_PATH = IOS_DIRECTORY / "Moggy.xcodeproj/project.pbxproj"
OBJECTS = XcodeProject.load(str(PROJECT_PATH)).objects
TARGETS = {target.name: target for target in OBJECTS.get_objects_in_section("PBXNativeTarget")}
GROUP_PATHS = {
    str(child_id): IOS_DIRECTORY / (group["path"] or "")
    for group in OBJECTS.get_objects_in_section("PBXGroup")
    for child_id in group.children
}
SOURCE_DIRECTORIES = {
    "Moggy": ["Moggy"],
    "MoggyNotificationService": ["MoggyNotificationService"],
    "MoggyWatch": ["MoggyWatch", "WatchShared"],
    "MoggyWidget": ["MoggyWidget", "WatchShared"],
}
# Values of dstSubfolderSpec.
PLUGINS_DIRECTORY = 13
PRODUCTS_DIRECTORY = 16


def get_setting(target_name: str, key: str) -> str:
    configuration_ids = OBJECTS[TARGETS[target_name].buildConfigurationList].buildConfigurations
    values = {OBJECTS[object_id].buildSettings[key] for object_id in configuration_ids}
    assert len(values) == 1, f"{key} of {target_name} differs between configurations: {values}"
    return str(values.pop())


def read_plist(target_name: str, setting_key: str) -> Any:
    return plistlib.loads((IOS_DIRECTORY / get_setting(target_name, setting_key)).read_bytes())


def list_phases(target_name: str, *phase_types: str) -> list[Any]:
    phases = [OBJECTS[phase_id] for phase_id in TARGETS[target_name].buildPhases]
    return [phase for phase in phases if phase.isa in phase_types]


def list_build_files(target_name: str, *phase_types: str) -> list[Any]:
    phases = list_phases(target_name, *phase_types)
    return [OBJECTS[file_id] for phase in phases for file_id in phase.files]


def list_target_paths(target_name: str, *patterns: str) -> set[Path]:
    directories = [IOS_DIRECTORY / name for name in SOURCE_DIRECTORIES[target_name]]
    return {path for root in directories for pattern in patterns for path in root.rglob(pattern)}


def read_swift_sources(target_name: str) -> str:
    return "\n".join(path.read_text() for path in list_target_paths(target_name, "*.swift"))


def test_project_has_the_expected_targets() -> None:
    assert TARGETS.keys() == SOURCE_DIRECTORIES.keys()


def test_every_object_id_is_defined() -> None:
    text = PROJECT_PATH.read_text() + "".join(
        path.read_text() for path in PROJECT_PATH.parent.rglob("*.xcscheme")
    )

    object_ids = set(re.findall(r"\b[0-9A-F]{24}\b", text))

    assert [object_id for object_id in object_ids if OBJECTS[object_id] is None] == []


@pytest.mark.parametrize("target_name", SOURCE_DIRECTORIES)
def test_target_builds_exactly_its_files(target_name: str) -> None:
    build_files = list_build_files(target_name, "PBXSourcesBuildPhase", "PBXResourcesBuildPhase")

    paths = {GROUP_PATHS[str(file.fileRef)] / OBJECTS[file.fileRef].path for file in build_files}

    # `pod install` adds the app's privacy manifest to the watch app.
    compiled_paths = {path for path in paths if path.suffix != ".xcprivacy"}
    assert compiled_paths == list_target_paths(target_name, "*.swift", "*.xcassets")


@pytest.mark.parametrize("target_name", SOURCE_DIRECTORIES)
def test_target_links_the_package_products_that_it_imports(target_name: str) -> None:
    imports = set(re.findall(r"^import (\w+Core)$", read_swift_sources(target_name), re.MULTILINE))

    files = list_build_files(target_name, "PBXFrameworksBuildPhase")

    assert {OBJECTS[file.productRef].productName for file in files if file["productRef"]} == imports


@pytest.mark.parametrize(
    ("parent_name", "child_name", "destination"),
    [
        ("Moggy", "MoggyNotificationService", PLUGINS_DIRECTORY),
        ("Moggy", "MoggyWatch", PRODUCTS_DIRECTORY),
        ("MoggyWatch", "MoggyWidget", PLUGINS_DIRECTORY),
    ],
)
def test_target_is_embedded(parent_name: str, child_name: str, destination: int) -> None:
    dependencies = [OBJECTS[object_id] for object_id in TARGETS[parent_name].dependencies]
    destinations = {
        str(OBJECTS[file_id].fileRef): int(phase.dstSubfolderSpec)
        for phase in list_phases(parent_name, "PBXCopyFilesBuildPhase")
        for file_id in phase.files
    }
    parent_bundle_id = get_setting(parent_name, "PRODUCT_BUNDLE_IDENTIFIER")

    assert child_name in [OBJECTS[dependency.target].name for dependency in dependencies]
    assert destinations[str(TARGETS[child_name].productReference)] == destination
    assert get_setting(child_name, "PRODUCT_BUNDLE_IDENTIFIER").startswith(f"{parent_bundle_id}.")


@pytest.mark.parametrize("target_name", ["MoggyWatch", "MoggyWidget"])
def test_watch_target_shares_the_app_group(target_name: str) -> None:
    app_group = read_plist("MoggyWatch", "INFOPLIST_FILE")["MoggyAppGroup"]
    entitlements = read_plist(target_name, "CODE_SIGN_ENTITLEMENTS")

    assert get_setting(target_name, "SDKROOT") == "watchos"
    assert read_plist(target_name, "INFOPLIST_FILE")["MoggyAppGroup"] == app_group
    assert entitlements == {"com.apple.security.application-groups": [app_group]}


def test_watch_app_names_its_companion() -> None:
    companion_id = read_plist("MoggyWatch", "INFOPLIST_FILE")["WKCompanionAppBundleIdentifier"]

    assert companion_id == get_setting("Moggy", "PRODUCT_BUNDLE_IDENTIFIER")


def test_extension_shares_the_default_keychain_group() -> None:
    key = "keychain-access-groups"
    default_group = read_plist("Moggy", "CODE_SIGN_ENTITLEMENTS")[key][0]

    assert default_group in read_plist("MoggyNotificationService", "CODE_SIGN_ENTITLEMENTS")[key]


@pytest.mark.parametrize("target_name", ["Moggy", "MoggyNotificationService"])
def test_info_plist_names_an_existing_class(target_name: str) -> None:
    info_text = str(read_plist(target_name, "INFOPLIST_FILE"))

    (class_name,) = re.findall(r"\$\(PRODUCT_MODULE_NAME\)\.(\w+)", info_text)

    assert f"class {class_name}:" in read_swift_sources(target_name)


@pytest.mark.parametrize("target_name", ["Moggy", "MoggyWatch", "MoggyWidget"])
def test_named_assets_exist(target_name: str) -> None:
    pattern = r'(?:Color|Image)\((?:named: |decorative: )?"(\w+)"\)'
    asset_paths = list_target_paths(target_name, "*.colorset", "*.imageset")

    names = set(re.findall(pattern, read_swift_sources(target_name)))

    assert names
    assert names <= {path.stem for path in asset_paths}


@pytest.mark.parametrize("target_name", ["Moggy", "MoggyWatch"])
def test_asset_catalogs_list_exactly_their_images(target_name: str) -> None:
    directories = list_target_paths(target_name, "*.appiconset", "*.imageset")

    listed_paths = {
        directory / image["filename"]
        for directory in directories
        for image in json.loads((directory / "Contents.json").read_text())["images"]
    }

    assert listed_paths == list_target_paths(target_name, "*.png", "*.svg")


def test_privacy_manifest_declares_no_tracking() -> None:
    manifest = plistlib.loads((IOS_DIRECTORY / "Moggy/PrivacyInfo.xcprivacy").read_bytes())

    assert manifest["NSPrivacyTracking"] is False
    assert manifest["NSPrivacyCollectedDataTypes"] == []


def test_version_equals_that_of_package_json() -> None:
    version = json.loads((IOS_DIRECTORY.parent / "package.json").read_text())["version"]

    assert f"MARKETING_VERSION = {version}\n" in (IOS_DIRECTORY / "Project.xcconfig").read_text()
