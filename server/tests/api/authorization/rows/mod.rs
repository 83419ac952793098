mod accounts;
mod authoring;
mod reads;

use super::row::Row;

pub fn list_rows() -> Vec<Row> {
    let areas = [
        accounts::list_rows(),
        authoring::list_rows(),
        reads::list_rows(),
    ];
    areas.into_iter().flatten().collect()
}
