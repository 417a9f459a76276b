from sqlalchemy import func, select

from crewpin.core.database import db


def save(instance):
    db.session.add(instance)
    db.session.commit()
    return instance


def load_all(model, *conditions):
    return db.session.scalars(select(model).where(*conditions).execution_options(populate_existing=True)).all()


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))
