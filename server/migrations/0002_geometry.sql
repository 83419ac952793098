-- Spherical geometry on the built-in point type, whose x is longitude and y is latitude.

-- Great-circle distance on a sphere with the Earth's mean radius.
CREATE FUNCTION distance_meters(a point, b point) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT 2 * 6371008.8::float8 * asin(least(1, sqrt(
        (1 - cos(radians(b[1] - a[1]))) / 2
        + cos(radians(a[1])) * cos(radians(b[1])) * (1 - cos(radians(b[0] - a[0]))) / 2
    )))
$$;

-- Disjoint boxes that contain every point within radius_meters of center: one box, or two when
-- the circle crosses the antimeridian. A circle that contains a pole spans all longitudes.
CREATE FUNCTION bounding_boxes(center point, radius_meters float8) RETURNS SETOF box
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE ROWS 1 AS $$
DECLARE
    -- One extra meter absorbs rounding at the edge of the circle.
    radius_radians float8 := (radius_meters + 1) / 6371008.8;
    south float8 := center[1] - degrees(radius_radians);
    north float8 := center[1] + degrees(radius_radians);
    half_width float8;
BEGIN
    IF south <= -90 OR north >= 90 THEN
        RETURN NEXT box(point(-180, south), point(180, north));
        RETURN;
    END IF;
    half_width := degrees(asin(least(1, sin(radius_radians) / cos(radians(center[1])))));
    RETURN NEXT box(point(center[0] - half_width, south), point(center[0] + half_width, north));
    IF center[0] - half_width <= -180 THEN
        RETURN NEXT box(point(center[0] - half_width + 360, south), point(180, north));
    ELSIF center[0] + half_width >= 180 THEN
        RETURN NEXT box(point(-180, south), point(center[0] + half_width - 360, north));
    END IF;
END
$$;

-- Moves bit i of a 16-bit value to bit 2i.
CREATE FUNCTION spread_bits(value bigint) RETURNS bigint
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    value := (value | (value << 8)) & x'00FF00FF'::bigint;
    value := (value | (value << 4)) & x'0F0F0F0F'::bigint;
    value := (value | (value << 2)) & x'33333333'::bigint;
    RETURN (value | (value << 1)) & x'55555555'::bigint;
END
$$;

-- The Z-order index of Web Mercator tile (x, y) at any level up to 16. The descendants of key k,
-- n levels deeper, are the contiguous keys from k << 2n up to, but excluding, (k + 1) << 2n.
CREATE FUNCTION tile_key(x bigint, y bigint) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN spread_bits(x) | (spread_bits(y) << 1);

-- The key of the level 16 tile that contains a position. Polar positions fall in the edge tiles.
CREATE FUNCTION position_tile_key(lat float8, lng float8) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN tile_key(
    least(65535, floor((lng + 180) / 360 * 65536))::bigint,
    floor((1 - asinh(tan(radians(greatest(-85.051, least(85.051, lat))))) / pi()) * 32768)::bigint
);
