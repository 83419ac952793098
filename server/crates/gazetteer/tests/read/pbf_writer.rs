//! Writes small uncompressed PBF files: <https://wiki.openstreetmap.org/wiki/PBF_Format>.

type Tags<'a> = &'a [(&'a str, &'a str)];

/// Each object is written as a block of its own.
pub struct PbfWriter {
    pub bytes: Vec<u8>,
}

impl PbfWriter {
    pub fn new() -> Self {
        let mut writer = Self { bytes: Vec::new() };
        writer.write_blob("OSMHeader", &encode_bytes(4, b"OsmSchema-V0.6"));
        writer
    }

    pub fn add_node(&mut self, id: i64, lat: f64, lng: f64, tags: Tags) -> &mut Self {
        let encode_degrees =
            |field, degrees: f64| encode_deltas(field, &[(degrees * 1e7).round() as i64]);
        let tag_indexes = (0..tags.len() as u64 * 2).map(|index| index + 1).chain([0]);
        let dense_nodes = [
            encode_deltas(1, &[id]),
            encode_degrees(8, lat),
            encode_degrees(9, lng),
            encode_packed(10, tag_indexes),
        ];
        self.write_block(encode_bytes(2, &dense_nodes.concat()), tags)
    }

    pub fn add_way(&mut self, id: u64, node_ids: &[i64], tags: Tags) -> &mut Self {
        let way = [encode_object(id, tags), encode_deltas(8, node_ids)];
        self.write_block(encode_bytes(3, &way.concat()), tags)
    }

    pub fn add_relation(&mut self, id: u64, way_ids: &[i64], tags: Tags) -> &mut Self {
        let relation = [
            encode_object(id, tags),
            encode_packed(8, way_ids.iter().map(|_| 0)),
            encode_deltas(9, way_ids),
            encode_packed(10, way_ids.iter().map(|_| 1)),
        ];
        self.write_block(encode_bytes(4, &relation.concat()), tags)
    }

    fn write_block(&mut self, group: Vec<u8>, tags: Tags) -> &mut Self {
        let strings = [""]
            .into_iter()
            .chain(tags.iter().flat_map(|(key, value)| [*key, *value]));
        let string_table: Vec<u8> = strings
            .flat_map(|text| encode_bytes(1, text.as_bytes()))
            .collect();
        self.write_blob(
            "OSMData",
            &[encode_bytes(1, &string_table), encode_bytes(2, &group)].concat(),
        );
        self
    }

    fn write_blob(&mut self, blob_type: &str, data: &[u8]) {
        let blob = encode_bytes(1, data);
        let header = [
            encode_bytes(1, blob_type.as_bytes()),
            encode_integer(3, blob.len() as u64),
        ]
        .concat();
        self.bytes.extend((header.len() as u32).to_be_bytes());
        self.bytes.extend(header);
        self.bytes.extend(blob);
    }
}

fn encode_object(id: u64, tags: Tags) -> Vec<u8> {
    let indexes = |offset| (0..tags.len() as u64).map(move |index| index * 2 + offset);
    [
        encode_integer(1, id),
        encode_packed(2, indexes(1)),
        encode_packed(3, indexes(2)),
    ]
    .concat()
}

fn encode_varint(mut value: u64) -> Vec<u8> {
    let mut bytes = Vec::new();
    while value >= 0x80 {
        bytes.push(value as u8 | 0x80);
        value >>= 7;
    }
    bytes.push(value as u8);
    bytes
}

fn encode_integer(field: u64, value: u64) -> Vec<u8> {
    [encode_varint(field << 3), encode_varint(value)].concat()
}

fn encode_bytes(field: u64, bytes: &[u8]) -> Vec<u8> {
    [
        encode_varint(field << 3 | 2),
        encode_varint(bytes.len() as u64),
        bytes.to_vec(),
    ]
    .concat()
}

fn encode_packed(field: u64, values: impl Iterator<Item = u64>) -> Vec<u8> {
    encode_bytes(field, &Vec::from_iter(values.flat_map(encode_varint)))
}

fn encode_deltas(field: u64, values: &[i64]) -> Vec<u8> {
    let deltas = values
        .iter()
        .zip([0].iter().chain(values))
        .map(|(value, previous)| value - previous);
    encode_packed(
        field,
        deltas.map(|delta| ((delta << 1) ^ (delta >> 63)) as u64),
    )
}
