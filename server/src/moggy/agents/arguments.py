"""Reads the `arguments` that the user configured for a built-in agent."""

from collections.abc import Collection, Iterator, Sequence


def has_option(arguments: Sequence[str], option_names: Collection[str]) -> bool:
    return any(argument.partition("=")[0] in option_names for argument in arguments)


def iterate_options(
    arguments: Sequence[str], option_names: Collection[str]
) -> Iterator[tuple[str, str]]:
    """Yield the name and value of each `--name value` and `--name=value` in `option_names`."""
    for argument, next_argument in zip(arguments, [*arguments[1:], ""], strict=False):
        name, separator, value = argument.partition("=")
        if name in option_names:
            yield name, value if separator else next_argument


def select_options(arguments: Sequence[str], option_names: Collection[str]) -> list[str]:
    return [part for option in iterate_options(arguments, option_names) for part in option]
