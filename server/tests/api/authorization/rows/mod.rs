mod accounts;
mod authoring;
mod forwards;
mod purchases;
mod reads;
mod social;

use super::row::Row;

pub fn list_rows() -> Vec<Row> {
    let areas = [
        accounts::list_rows(),
        authoring::list_rows(),
        forwards::list_rows(),
        purchases::list_rows(),
        reads::list_rows(),
        social::list_rows(),
    ];
    areas.into_iter().flatten().collect()
}
