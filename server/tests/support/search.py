"""Requests to GET /v1/places."""

from typing import Any

import httpx


async def request_search(
    client: httpx.AsyncClient, name: str, language: str = "en"
) -> httpx.Response:
    return await client.get("/v1/places", params={"name": name, "language": language})


async def search_places(
    client: httpx.AsyncClient, name: str, language: str = "en"
) -> list[dict[str, Any]]:
    return list((await request_search(client, name, language)).json()["results"])


async def search_names(client: httpx.AsyncClient, name: str, language: str = "en") -> list[str]:
    return [result["name"] for result in await search_places(client, name, language)]
