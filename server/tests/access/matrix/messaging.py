from tests.access.matrix.entry import Entry

MESSAGE = {"id": "$new_id", "text": "Hello", "sentAt": "2027-03-01T12:00:00Z"}

ENTRIES = [
    Entry("GET /notifications", "worker"),
    Entry("GET /notifications/unread-count", "worker"),
    Entry("POST /notifications/$notification/read", "worker"),
    Entry("POST /notifications/read-all", "worker"),
    Entry("GET /notification-settings", "worker"),
    Entry("PATCH /notification-settings", "worker", body={"group": "pay", "isEnabled": False}),
    Entry("PUT /push-token", "worker", body={"token": "device-token", "platform": "ios"}),
    Entry("GET /contacts", "worker", "messages.send"),
    Entry("GET /threads", "worker", "messages.send"),
    Entry("POST /threads", "worker", "messages.send", {"type": "direct", "memberIds": ["$colleague"]}),
    Entry("GET /threads/unread-count", "worker", "messages.send"),
    Entry("GET /threads/$event", "worker", "messages.send"),
    Entry("GET /threads/$direct_thread", "worker", "messages.send"),
    Entry("GET /threads/$event/members", "worker", "messages.send"),
    Entry("GET /threads/$event/messages", "worker", "messages.send"),
    Entry("GET /threads/$direct_thread/messages", "worker", "messages.send"),
    Entry("POST /threads/$event/messages", "worker", "messages.send", MESSAGE),
    Entry("POST /threads/$direct_thread/messages", "worker", "messages.send", MESSAGE),
    Entry("POST /threads/$event/read", "worker", "messages.send", {"messageId": "$message"}),
]
