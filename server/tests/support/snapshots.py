from sqlalchemy import select, text

from crewpin.core.database import Base, db


def read_all_rows():
    """Return each table's rows by table name, without generated columns."""
    return {
        table.name: [
            dict(row)
            for row in db.session.execute(
                select(*(column for column in table.columns if column.computed is None)).order_by(*table.primary_key)
            ).mappings()
        ]
        for table in Base.metadata.sorted_tables
    }


def delete_all_rows():
    # Foreign keys are checked at the end of a statement, so one statement needs no table order. TRUNCATE is slower.
    deletions = ", ".join(f'delete_{name} AS (DELETE FROM "{name}")' for name in Base.metadata.tables)
    db.session.execute(text(f"WITH {deletions} SELECT 1"))
    db.session.commit()


def restore_rows(rows_by_table):
    """Return the database to a result of read_all_rows."""
    delete_all_rows()
    for table in Base.metadata.sorted_tables:
        if rows_by_table[table.name]:
            db.session.execute(table.insert(), rows_by_table[table.name])
    db.session.commit()
