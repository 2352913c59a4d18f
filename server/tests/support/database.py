from sqlalchemy import select, text


class DatabaseProbe:
    """Reads and writes rows outside the API, each call in its own transaction."""

    def __init__(self, session_factory):
        self.session_factory = session_factory

    async def insert_row(self, row):
        async with self.session_factory.begin() as db:
            db.add(row)
        return row

    async def list_rows(self, model, **filters):
        async with self.session_factory() as db:
            return (await db.scalars(select(model).filter_by(**filters))).all()

    async def execute_sql(self, statement, **parameters):
        async with self.session_factory.begin() as db:
            return await db.execute(text(statement), parameters)
