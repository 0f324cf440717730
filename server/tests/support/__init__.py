"""Fakes and factories that the tests share."""
