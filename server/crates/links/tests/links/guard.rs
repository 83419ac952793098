//! These tests evaluate pure functions; no address is contacted.

use fondmap_links::guard::{is_allowed_url, is_public_address};

#[test]
fn rejects_addresses_that_are_not_public() {
    for address in [
        "0.0.0.0",
        "10.1.2.3",
        "100.127.255.255",
        "127.0.0.2",
        "169.254.0.1",
        "172.31.0.1",
        "192.168.1.1",
        "198.19.0.1",
        "203.0.113.9",
        "224.0.0.1",
        "255.255.255.255",
        "::",
        "::1",
        "fd00::1",
        "fe80::1",
        "ff02::1",
        "2001:db8::1",
        "2001::1",
    ] {
        assert!(!is_public_address(address.parse().unwrap()), "{address}");
    }
}

#[test]
fn rejects_a_private_address_embedded_in_ipv6() {
    for address in [
        "::ffff:127.0.0.1",
        "::10.0.0.1",
        "64:ff9b::a00:1",
        "2002:c0a8:101::1",
    ] {
        assert!(!is_public_address(address.parse().unwrap()), "{address}");
    }
}

#[test]
fn accepts_public_addresses_next_to_private_ranges() {
    for address in [
        "11.0.0.0",
        "100.128.0.0",
        "172.15.255.255",
        "172.32.0.0",
        "2a00::1",
        "::ffff:11.0.0.0",
    ] {
        assert!(is_public_address(address.parse().unwrap()), "{address}");
    }
}

#[test]
fn accepts_https_to_an_allow_listed_host() {
    assert!(is_allowed_url(
        &"https://WWW.Instagram.com:443/p/a/".parse().unwrap()
    ));
}

#[test]
fn rejects_other_schemes_ports_credentials_and_hosts() {
    for url in [
        "http://www.google.com/maps",
        "https://www.google.com:8443/maps",
        "https://user@www.google.com/maps",
        "https://www.google.com.example.com/",
        "https://sites.google.com/",
        "https://127.0.0.1/",
        "https://[::1]/",
    ] {
        assert!(!is_allowed_url(&url.parse().unwrap()), "{url}");
    }
}
