CLASS_BODY = {
    "title_he": "הדף היומי",
    "city_he": "ירושלים",
    "lat": 31.78,
    "lng": 35.21,
    "weekday": 0,
    "time": "07:30",
}
JOIN_BODY = {"name": "ישראל ישראלי", "contact": "050-123-4567"}
MEMBERSHIP_BODY = {"title_he": "חבורה", "description_he": "שורה\nועוד שורה"}
GROUP_LINK_BODY = {"theme_he": "הלכה", "url": "https://example.org/group"}
