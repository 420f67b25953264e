from rosemary.cart.router import LAYOUTS_PER_IP


async def test_layout_beyond_the_limit_is_refused(context, build_ip_counter_key, post_layout):
    await context.redis.set(build_ip_counter_key(LAYOUTS_PER_IP), LAYOUTS_PER_IP.max_count - 1)

    statuses = [(await post_layout()).status_code for _ in range(2)]

    assert statuses == [200, 429]


async def test_layout_writes_no_row(post_layout, user, take_snapshot):
    snapshot = await take_snapshot()

    (await post_layout(user.headers)).raise_for_status()

    assert await take_snapshot() == snapshot
